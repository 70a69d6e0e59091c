export { DriverJobsScreen as default } from '../../../components/driverJobs/DriverJobsScreen';
