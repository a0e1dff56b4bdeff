import { msg } from '@lingui/core/macro';
import BrushCleaning from 'lucide-react-native/icons/brush-cleaning';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import Compass from 'lucide-react-native/icons/compass';
import FileChartColumn from 'lucide-react-native/icons/file-chart-column';
import Settings from 'lucide-react-native/icons/settings';

export const SECTIONS = {
  Overview: { title: msg`Overview`, icon: ChartPie },
  Explore: { title: msg`Explore`, icon: Compass },
  Clean: { title: msg`Clean`, icon: BrushCleaning },
  Reports: { title: msg`Reports`, icon: FileChartColumn },
  Settings: { title: msg`Settings`, icon: Settings },
};

export type Section = keyof typeof SECTIONS;
