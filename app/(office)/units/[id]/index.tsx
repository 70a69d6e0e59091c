export { UnitDetailScreen as default } from '../../../../components/fleet/UnitDetailScreen';
