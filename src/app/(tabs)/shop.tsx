export { ShopScreen as default } from '../../features/shop/hub/shop-screen';
