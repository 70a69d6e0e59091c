export { PermitScreen as default } from '../../../../components/permits/PermitScreen';
