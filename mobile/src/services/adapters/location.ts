export interface LocationProvider {
  /** Asks the user when the system still allows it. Resolves to true when access is granted. */
  requestAccess: () => Promise<boolean>;
  /** Has no timeout of its own, and rejects when location services are off. */
  getCoordinates: () => Promise<{ lat: number; lng: number }>;
}
