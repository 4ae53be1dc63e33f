/* eslint-disable no-var -- This must run in browsers that cannot read the app. */
// Both came with Safari 15.4, and by Chrome 97 and Firefox 104.
if (!Array.prototype.findLast || !Object.hasOwn) {
  var notice = document.createElement('p');
  notice.style.cssText = 'margin: 2em; font: 18px sans-serif';
  notice.textContent =
    'This browser is too old for Club Scoreboard: update it to Safari 15.4, Chrome 97, Firefox 104 or later.';
  document.body.replaceChild(notice, document.getElementById('root'));
}
