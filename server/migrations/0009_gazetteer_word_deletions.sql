-- The word, and the word without each of its characters. Two words at one edit from each other share an element.
-- PL/pgSQL caches the plan of the body, which an SQL function makes again for each query that calls it.
CREATE FUNCTION list_word_deletions(word text) RETURNS text[]
LANGUAGE plpgsql IMMUTABLE PARALLEL SAFE AS $$
DECLARE
  deletions text[] := ARRAY[word];
BEGIN
  FOR letter_index IN 1..char_length(word) LOOP
    deletions := deletions || overlay(word PLACING '' FROM letter_index FOR 1);
  END LOOP;
  RETURN deletions;
END
$$;

-- Every search would scan a pending list, and only an import writes here.
CREATE INDEX ON gazetteer_words USING gin (list_word_deletions(word)) WITH (fastupdate = off);
