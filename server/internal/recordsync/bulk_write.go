package recordsync

import (
	"fmt"
	"reflect"
	"strings"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgtype"
	"gorm.io/gorm"
	"gorm.io/gorm/schema"
)

// bindArray binds elements as one array parameter. GORM would bind a slice as one parameter per
// element, and PostgreSQL would then prepare and keep a separate statement for every length.
func bindArray[Element any](elements []Element) pgtype.Array[Element] {
	dimension := pgtype.ArrayDimension{Length: int32(len(elements)), LowerBound: 1}
	return pgtype.Array[Element]{Elements: elements, Dims: []pgtype.ArrayDimension{dimension}, Valid: true}
}

// bindIDs is bindArray in pgx's own UUID type, which it encodes without a detour through text.
func bindIDs(ids []uuid.UUID) pgtype.Array[pgtype.UUID] {
	elements := make([]pgtype.UUID, len(ids))
	for index, id := range ids {
		elements[index] = pgtype.UUID{Bytes: id, Valid: true}
	}
	return bindArray(elements)
}

// writeRows inserts rows with one array parameter per column. If mayExist is true, it overwrites
// the stored rows that have the same key.
func writeRows[Row row](tx *gorm.DB, rows []Row, mayExist bool) error {
	statement := &gorm.Statement{DB: tx}
	if err := statement.Parse(rows); err != nil {
		return err
	}
	var columns, placeholders, assignments []string
	var arrays []any
	for _, field := range statement.Schema.Fields {
		values := make([]any, len(rows))
		for index, stored := range rows {
			values[index] = getColumnValue(field.ReflectValueOf(tx.Statement.Context, reflect.ValueOf(stored)))
		}
		arrays = append(arrays, bindArray(values))
		columns = append(columns, field.DBName)
		placeholders = append(placeholders, "?::"+getColumnType(field)+"[]")
		if !field.PrimaryKey {
			assignments = append(assignments, field.DBName+" = excluded."+field.DBName)
		}
	}
	sql := fmt.Sprintf("INSERT INTO %s (%s) SELECT * FROM unnest(%s)",
		statement.Schema.Table, strings.Join(columns, ", "), strings.Join(placeholders, ", "))
	if mayExist {
		sql += " ON CONFLICT (id, org_id) DO UPDATE SET " + strings.Join(assignments, ", ")
	}
	return tx.Exec(sql, arrays...).Error
}

func getColumnValue(field reflect.Value) any {
	if field = reflect.Indirect(field); !field.IsValid() {
		return nil
	}
	if id, isID := reflect.TypeAssert[uuid.UUID](field); isID {
		return pgtype.UUID{Bytes: id, Valid: true}
	}
	return field.Interface()
}

func getColumnType(field *schema.Field) string {
	switch {
	case field.IndirectFieldType == reflect.TypeFor[uuid.UUID]():
		return "uuid"
	case field.Serializer != nil:
		return "json"
	case field.DataType == schema.String:
		return "text"
	case field.DataType == schema.Time:
		return "timestamptz"
	case field.DataType == schema.Int:
		return "bigint"
	default:
		// "bool", "float" and the value of a `type` tag are SQL type names.
		return string(field.DataType)
	}
}
