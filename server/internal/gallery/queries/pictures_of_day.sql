-- name: ListPicturesOfDay :many
SELECT picture.date, sqlc.embed(photo), galleries.title AS gallery_title
FROM pictures_of_day picture
JOIN sized_photos photo ON photo.id = picture.photo_id
JOIN galleries ON galleries.id = photo.gallery_id
WHERE picture.date < @before_date
ORDER BY picture.date DESC LIMIT 21;

-- name: GetCurrentPictureOfDay :one
SELECT picture.date, sqlc.embed(photo), galleries.title AS gallery_title
FROM pictures_of_day picture
JOIN sized_photos photo ON photo.id = picture.photo_id
JOIN galleries ON galleries.id = photo.gallery_id
WHERE picture.date = (SELECT max(date) FROM pictures_of_day WHERE date <= (now() AT TIME ZONE 'UTC')::date);

-- name: SchedulePictureOfDay :execrows
-- Changes no row when the day has another photo.
INSERT INTO pictures_of_day (date, photo_id) VALUES (@date, @photo_id)
ON CONFLICT (date) DO UPDATE SET photo_id = excluded.photo_id WHERE pictures_of_day.photo_id = excluded.photo_id;

-- name: UnschedulePictureOfDay :exec
DELETE FROM pictures_of_day WHERE date = @date;
