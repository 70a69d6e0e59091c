export { FleetImportScreen as default } from '../../../components/fleetImport/FleetImportScreen';
