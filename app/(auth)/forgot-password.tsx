export { RequestResetCodeScreen as default } from '../../components/auth/RequestResetCodeScreen';
