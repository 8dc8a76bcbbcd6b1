-- Removes a deleted user from rosters, clans, tournaments and lobbies. It needs the user's player to be still linked.
CREATE FUNCTION remove_user_from_competitions(deleted_user_id uuid) RETURNS void
LANGUAGE plpgsql AS $$
DECLARE
    deleted_player_id uuid := (SELECT id FROM players WHERE user_id = deleted_user_id);
    captained_team_ids uuid[];
    clan_id uuid;
BEGIN
    PERFORM FROM teams WHERE id IN (SELECT team_id FROM current_team_users WHERE user_id = deleted_user_id) ORDER BY id FOR NO KEY UPDATE;
    captained_team_ids := ARRAY(SELECT team_id FROM current_team_users WHERE user_id = deleted_user_id AND role = 'captain');
    UPDATE team_members SET to_date = greatest(from_date, (now() AT TIME ZONE 'UTC')::date) WHERE player_id = deleted_player_id AND to_date IS NULL;

    -- The longest-serving user becomes captain, unless there is another captain. An empty roster disbands the clan.
    FOREACH clan_id IN ARRAY captained_team_ids LOOP
        UPDATE team_members SET role = 'captain' WHERE id = (
            SELECT member.id FROM team_members member JOIN players ON players.id = member.player_id
            WHERE member.team_id = clan_id AND member.to_date IS NULL AND players.user_id IS NOT NULL
            ORDER BY member.role = 'captain' DESC, member.from_date, member.id LIMIT 1
        );
        IF NOT EXISTS (SELECT FROM team_members WHERE team_id = clan_id AND to_date IS NULL) THEN
            PERFORM disband_clan(clan_id);
        END IF;
    END LOOP;
    DELETE FROM clan_invitations WHERE user_id = deleted_user_id;
    UPDATE tournament_players SET user_id = NULL WHERE user_id = deleted_user_id;

    DELETE FROM lobby_players USING lobbies WHERE lobbies.id = lobby_id AND user_id = deleted_user_id AND status <> 'finished';
    DELETE FROM lobby_late_leaves WHERE user_id = deleted_user_id;
    UPDATE lobbies SET title = 'Lobby', server_address = '', server_password = '' WHERE host_id = deleted_user_id;
    DELETE FROM comments WHERE target_id IN (SELECT id FROM lobby_posts WHERE author_id = deleted_user_id);
    DELETE FROM lobby_posts WHERE author_id = deleted_user_id;
END
$$;
