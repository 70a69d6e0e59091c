export { GetStartedScreen as default } from '../../components/auth/GetStartedScreen';
