export { SafetyCameraScreen as default } from '../../../components/safety/SafetyCameraScreen';
