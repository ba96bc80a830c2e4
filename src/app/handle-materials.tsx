export { HandleMaterialsScreen as default } from '../features/shop/handle-materials/handle-materials-screen';
