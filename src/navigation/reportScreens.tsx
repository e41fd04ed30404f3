import { AgentScreen } from '../screens/agent/AgentScreen';
import { MyReportsScreen } from '../screens/reports/MyReportsScreen';
import { ReportDetailScreen } from '../screens/reports/ReportDetailScreen';
import { ReportScreen } from '../screens/reports/ReportScreen';
import { RootStack } from './routes';
import { MODAL_OPTIONS } from './screenOptions';

export const reportScreens = (
  <RootStack.Group>
    <RootStack.Screen name="Report" component={ReportScreen} options={MODAL_OPTIONS} />
    <RootStack.Screen name="MyReports" component={MyReportsScreen} />
    <RootStack.Screen name="ReportDetail" component={ReportDetailScreen} />
    <RootStack.Screen name="Agent" component={AgentScreen} />
  </RootStack.Group>
);
