export { JobDetailScreen as default } from '../../../../components/jobDetail/JobDetailScreen';
