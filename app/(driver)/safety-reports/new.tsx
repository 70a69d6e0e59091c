export { NewSafetyReportScreen as default } from '../../../components/safety/NewSafetyReportScreen';
