-- The word, and the word without each of its characters. Two words at one edit from each other share an element.
CREATE FUNCTION list_word_deletions(word text) RETURNS text[]
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN ARRAY(SELECT overlay(word PLACING '' FROM letter_index FOR 1) FROM generate_series(1, char_length(word) + 1) AS letter_index);

-- Every search would scan a pending list, and only an import writes here.
CREATE INDEX ON gazetteer_words USING gin (list_word_deletions(word)) WITH (fastupdate = off);
