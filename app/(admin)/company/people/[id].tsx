export { MemberScreen as default } from '../../../../components/company/MemberScreen';
