export { CompanyReadyScreen as default } from '../../../components/company/CompanyReadyScreen';
