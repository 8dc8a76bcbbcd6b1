-- name: ListBracketMatches :many
SELECT node.section, node.round, node.position, sqlc.embed(matches),
       (SELECT coalesce(sum(rounds_a - rounds_b), 0) FROM match_maps
        WHERE match_maps.match_id = matches.id AND outcome <> 'in_progress')::integer AS round_difference
FROM bracket_matches node JOIN matches ON matches.id = node.match_id
WHERE node.tournament_id = @tournament_id;

-- name: CreateBracketMatch :exec
INSERT INTO bracket_matches (tournament_id, section, round, position, match_id) VALUES (@tournament_id, @section, @round, @position, @match_id);

-- name: DeleteBracketMatch :exec
DELETE FROM bracket_matches WHERE match_id = @match_id;
