export { UnlockScreen as default } from '../../components/auth/UnlockScreen';
