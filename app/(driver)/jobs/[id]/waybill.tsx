export { WaybillCameraScreen as default } from '../../../../components/waybill/WaybillCameraScreen';
