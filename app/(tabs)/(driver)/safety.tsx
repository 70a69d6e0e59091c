export { DriverSafetyScreen as default } from '../../../components/safety/DriverSafetyScreen';
