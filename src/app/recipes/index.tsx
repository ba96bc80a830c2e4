export { RecipeListScreen as default } from '../../features/heat-treatment/recipes/recipe-list-screen';
