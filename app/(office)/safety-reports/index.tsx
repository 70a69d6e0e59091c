export { OfficeSafetyScreen as default } from '../../../components/safety/OfficeSafetyScreen';
