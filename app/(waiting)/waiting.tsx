export { WaitingScreen as default } from '../../components/auth/WaitingScreen';
