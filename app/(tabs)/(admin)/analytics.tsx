export { CompanyAnalyticsScreen as default } from '../../../components/analytics/CompanyAnalyticsScreen';
