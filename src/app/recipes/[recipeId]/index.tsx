export { RecipeDetailScreen as default } from '../../../features/heat-treatment/recipes/recipe-detail-screen';
