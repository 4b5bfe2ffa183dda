package recordsync

import (
	"encoding/json"
	"fmt"
	"reflect"

	"gorm.io/gorm"
)

// readRows is query.Find for Row, a pointer to a model. It scans straight into the model's fields,
// which avoids the allocations per value that dominate a large pull.
func readRows[Row any](query *gorm.DB) ([]Row, error) {
	var rows []Row
	statement := &gorm.Statement{DB: query}
	if err := statement.Parse(&rows); err != nil {
		return nil, err
	}
	buffer := reflect.New(statement.Schema.ModelType).Elem()
	var columns []string
	var targets []any
	for _, field := range statement.Schema.Fields {
		column := field.DBName
		target := field.ReflectValueOf(query.Statement.Context, buffer).Addr().Interface()
		if field.Serializer != nil {
			target = jsonScanner{target}
		} else if field.FieldType.Kind() == reflect.String {
			// The blob_key of a purged row is NULL.
			column = "coalesce(" + column + ", '')"
		}
		columns, targets = append(columns, column), append(targets, target)
	}

	cursor, err := query.Table(statement.Schema.Table).Select(columns).Rows()
	if err != nil {
		return nil, err
	}
	defer cursor.Close()
	for cursor.Next() {
		buffer.SetZero()
		if err := cursor.Scan(targets...); err != nil {
			return nil, err
		}
		scanned := reflect.New(buffer.Type())
		scanned.Elem().Set(buffer)
		rows = append(rows, scanned.Interface().(Row))
	}
	return rows, cursor.Err()
}

// jsonScanner decodes a json column into target.
type jsonScanner struct{ target any }

func (s jsonScanner) Scan(source any) error {
	encoded, ok := source.([]byte)
	if !ok {
		return fmt.Errorf("json column has type %T, expected []byte", source)
	}
	return json.Unmarshal(encoded, s.target)
}
