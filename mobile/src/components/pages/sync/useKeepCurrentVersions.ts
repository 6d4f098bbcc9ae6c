import { getErrorMessage } from '../../../services/api/requestErrors';
import { useMemberSession } from '../../../services/hooks';
import type { Conflict } from '../../../services/store/localWorkSelectors';
import { keepCurrentVersions } from '../../../services/sync/conflicts';
import { showErrorToast } from '../../common/toast';

export function useKeepCurrentVersions(): (conflicts: readonly Conflict[]) => void {
  const session = useMemberSession();
  return (conflicts) => {
    try {
      keepCurrentVersions(session, conflicts);
    } catch (error) {
      showErrorToast(getErrorMessage(error));
    }
  };
}
