// Package faulttest checks that a crash or an outage loses no acknowledged change. It has only tests.
package faulttest
