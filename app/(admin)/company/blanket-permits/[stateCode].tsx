export { BlanketPermitScreen as default } from '../../../../components/permits/BlanketPermitScreen';
