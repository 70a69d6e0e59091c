export { JobHistoryScreen as default } from '../../components/history/JobHistoryScreen';
