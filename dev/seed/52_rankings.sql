-- Each array holds a team's ratings from the current month backwards.
CREATE TABLE seed.ratings AS
SELECT game, region, to_char(now() - make_interval(months => ordinality::integer - 1), 'YYYY-MM') AS period,
       seed.get_team_id(team_name) AS team_id, rating
FROM (VALUES
    ('CS2', 'National', 'Northpack', ARRAY[1942, 1921, 1928, 1880, 1861, 1795]),
    ('CS2', 'National', 'Iron Rooks', ARRAY[1876, 1822, 1805, 1811, 1790, 1802]),
    ('CS2', 'National', 'Owl Shift', ARRAY[1831, 1730, 1702, 1688, 1710, 1675]),
    ('CS2', 'National', 'Ember Five', ARRAY[1809, 1858, 1871, 1850, 1842, 1866]),
    ('CS2', 'National', 'Tidewall', ARRAY[1714, 1749, 1760, 1722, 1698, 1705]),
    ('CS2', 'National', 'Voltline', ARRAY[1668, 1660, 1681, 1694, 1655, 1640]),
    ('CS2', 'National', 'Dune Vipers', ARRAY[1590, 1548, 1530, 1561, 1522, 1500]),
    ('CS2', 'National', 'Old Guard', ARRAY[1552, 1571, 1566, 1540, 1558, 1549]),
    ('CS2', 'North', 'Northpack', ARRAY[1942, 1921]),
    ('CS2', 'North', 'Owl Shift', ARRAY[1831, 1730]),
    ('CS2', 'North', 'Tidewall', ARRAY[1714, 1749]),
    ('CS 1.6', 'National', 'Old Guard', ARRAY[1904, 1890, 1862]),
    ('CS 1.6', 'National', 'Iron Rooks', ARRAY[1811, 1770, 1795]),
    ('CS 1.6', 'National', 'Tidewall', ARRAY[1765, 1788, 1740])
) history (game, region, team_name, ratings), unnest(ratings) WITH ORDINALITY AS rating;

INSERT INTO ranking_tables (id, game, region, period)
SELECT seed.generate_id(), game, region, period FROM seed.ratings GROUP BY game, region, period;

INSERT INTO rankings (game, region, period, team_id, rating, position)
SELECT game, region, period, team_id, rating, row_number() OVER (PARTITION BY game, region, period ORDER BY rating DESC) FROM seed.ratings;
