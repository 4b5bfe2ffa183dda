import { setUpCommentForms } from './comments.js';
import { setUpPage } from './common.js';

setUpPage();
setUpCommentForms();
