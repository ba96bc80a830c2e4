export { EditRecipeScreen as default } from '../../../features/heat-treatment/recipes/recipe-form-screens';
