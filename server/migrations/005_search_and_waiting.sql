-- Search keys also leave out mai taikhu, separators and invisible marks, as `searchKey` does.
create function pg_temp.shorter(key text) returns text language sql return regexp_replace(
  key, '[\u0e47\u2010-\u2015_.()\u00ad\u200c-\u200f\u202a-\u202e\u2060-\u206f\ufeff]', '', 'g'
);
update users set search_key = pg_temp.shorter(search_key);
update projects set search_key = pg_temp.shorter(search_key);

-- An admin's waiting list picks the few unfinished rows out of every house's.
create index on stages (status);
create index on issues (status);
