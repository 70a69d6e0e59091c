export { JobScreen as default } from '../../../../components/jobDetail/JobScreen';
