import address from './address.json';
import cart from './cart.json';
import catalog from './catalog.json';
import city from './city.json';
import codeCheck from './codeCheck.json';
import common from './common.json';
import crash from './crash.json';
import errors from './errors.json';
import favorites from './favorites.json';
import format from './format.json';
import location from './location.json';
import locationEditor from './locationEditor.json';
import map from './map.json';
import notifications from './notifications.json';
import offer from './offer.json';
import offerEditor from './offerEditor.json';
import orders from './orders.json';
import photos from './photos.json';
import profile from './profile.json';
import review from './review.json';
import staff from './staff.json';
import support from './support.json';
import tabs from './tabs.json';
import validation from './validation.json';
import welcome from './welcome.json';

export default {
  address,
  cart,
  catalog,
  city,
  codeCheck,
  common,
  crash,
  errors,
  favorites,
  format,
  location,
  locationEditor,
  map,
  notifications,
  offer,
  offerEditor,
  orders,
  photos,
  profile,
  review,
  staff,
  support,
  tabs,
  validation,
  welcome,
};
