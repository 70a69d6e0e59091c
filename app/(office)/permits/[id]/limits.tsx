export { PermitLimitsScreen as default } from '../../../../components/permits/PermitLimitsScreen';
