import { Platform } from 'react-native';

// On Android a toast animates on timers, outside `act`. `Animated` reads this flag when it loads.
Platform.constants.isDisableAnimations = true;
