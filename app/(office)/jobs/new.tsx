export { NewJobScreen as default } from '../../../components/jobForm/NewJobScreen';
