-- name: SelectOne :one
SELECT 1;
