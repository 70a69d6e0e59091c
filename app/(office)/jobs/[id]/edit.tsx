export { EditJobScreen as default } from '../../../../components/jobForm/EditJobScreen';
