export { HazardsScreen as default } from '../../../components/hazards/HazardsScreen';
