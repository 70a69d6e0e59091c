export { EditCompanyScreen as default } from '../../../components/company/EditCompanyScreen';
