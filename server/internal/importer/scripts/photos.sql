INSERT INTO memory_photos (id, gallery_id, image_id, year, caption, created_at)
SELECT id, pg_temp.get_id('galleries', gallery_id), pg_temp.attach_uploads('photo', id, ARRAY[file]), year, caption, created_at FROM new_rows;
