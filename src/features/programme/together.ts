import { OverviewScreen } from './OverviewScreen';
import { ShareStarterScreen } from './ShareStarterScreen';
import { ShareSummaryScreen } from './ShareSummaryScreen';
import { StarterScreen } from './StarterScreen';

/** They load as one, because a browser loads at start-up whatever two parts share. */
export const TOGETHER = { OverviewScreen, ShareStarterScreen, ShareSummaryScreen, StarterScreen };
