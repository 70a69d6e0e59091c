export { SafetyReportScreen as default } from '../../../components/safety/SafetyReportScreen';
