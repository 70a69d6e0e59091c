export { AcceptJobScreen as default } from '../../../../components/wizard/AcceptJobScreen';
