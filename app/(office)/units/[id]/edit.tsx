export { EditUnitScreen as default } from '../../../../components/fleet/EditUnitScreen';
