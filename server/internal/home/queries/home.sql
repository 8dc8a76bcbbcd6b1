-- name: ListAnniversaryTopics :many
SELECT busiest.id, busiest.reply_count, busiest.title, get_utc_year(busiest.created_at)::integer AS year FROM (
    SELECT topic.id, topic.reply_count, topic.title, topic.created_at
    FROM visible_topics(@viewer_id::uuid) topic
    WHERE get_utc_month_day(topic.created_at) = get_utc_month_day(now()) AND topic.created_at < current_date
    ORDER BY topic.reply_count DESC, topic.id LIMIT 3
) busiest ORDER BY year;

-- name: GetMenuCounts :one
SELECT (SELECT count(*) FROM active_clans) AS active_clan_count,
       (SELECT count(*) FROM matches WHERE status_order > 0 AND matches.status = 'live') AS live_match_count,
       (SELECT count(*) FROM visible_ads(@viewer_id::uuid) ad
        WHERE ad.status = 'active' AND ad.created_at > now() - interval '7 days') AS new_ad_count,
       (SELECT count(*) FROM game_servers WHERE game_servers.status = 'online') AS online_server_count,
       (SELECT count(*) FROM visible_lobbies(@viewer_id::uuid) lobby WHERE lobby.status = 'open' AND lobby.starts_at > now()) AS open_lobby_count,
       (SELECT count(*) FROM tournaments
        WHERE tournaments.status = 'upcoming' AND sign_up_ends_at > now() AND team_count < capacity) AS open_tournament_count;
