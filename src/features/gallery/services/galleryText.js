import { formatDate } from "@shared/format";
/** @import * as Api from "@shared/http/schema" */

/** @param {Api.Photo} photo */
export function describePhoto(photo) {
  return photo.caption || `Photo from ${photo.year}`;
}

/** @param {Api.Demo} demo */
export function formatDemoDate(demo) {
  return demo.playedOn ? formatDate(demo.playedOn) : String(demo.year);
}
