import { firstScan } from './first-scan';
import { macWithTools } from './mac-with-tools';
import { purchases } from './purchases';
import { removal } from './removal';
import { sampleHome } from './sample-home';
import { setbacks } from './setbacks';
import { settingsAndReports } from './settings-and-reports';

/** Together they stop at every screen, sheet and state. Each is a list of legs, and starts a host of its own. */
export const TOURS = {
  'the sample home': sampleHome,
  'a first scan': firstScan,
  'a removal': removal,
  purchases,
  'settings and reports': settingsAndReports,
  setbacks,
  'a Mac with tools': macWithTools,
};
