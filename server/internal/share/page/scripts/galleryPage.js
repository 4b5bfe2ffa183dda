import { setUpCommentForms } from './comments.js';
import { setUpPage } from './common.js';
import { upgradeVisibleThumbnails } from './thumbnails.js';

setUpPage();
setUpCommentForms();
upgradeVisibleThumbnails();
