export { NewUnitScreen as default } from '../../../components/fleet/NewUnitScreen';
